import { HttpError } from '../http';
import { analyseScene } from './analyseScene';
import { answerTutorTurn } from './answerTutorTurn';
import { explainWord } from './explainWord';
import { openConversation } from './openConversation';
import { suggestWords } from './suggestWords';

export type TaskRequest = { taskName: string; userText: string; jpeg?: Buffer };

/** Return the reply to `request`, with its keys in the order of the server's reply model. */
export function buildTaskReply({ taskName, userText, jpeg }: TaskRequest): object {
  const input = JSON.parse(userText);
  switch (taskName) {
    case 'explain_word':
      return explainWord(input);
    case 'suggest_words':
      return suggestWords(input);
    case 'analyse_scene':
      if (!jpeg) throw new HttpError(400, 'analyse_scene needs an image_url part with a data URL');
      return analyseScene(input, jpeg);
    case 'open_conversation':
      return openConversation(input);
    case 'tutor_turn':
      return answerTutorTurn(input);
    default:
      throw new HttpError(400, `response_format.json_schema.name=${taskName} is not a known task`);
  }
}
