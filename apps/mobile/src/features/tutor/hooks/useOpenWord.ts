import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { Scene, SceneObject } from '../../../api/types';
import { splitSentences } from '../../../text/splitSentences';
import type { TextSpan } from '../../../text/types';
import { findSceneObject } from '../findSceneObject';

type WordOpener = {
  openObject: (object: SceneObject) => void;
  openToken: (text: string, tokens: TextSpan[], token: TextSpan) => void;
};

/** Open Word detail: free for the scene's own words, and with its sentence for any other word. */
export function useOpenWord({ id: sceneId, lang, objects }: Scene): WordOpener {
  const navigation = useNavigation();

  function openObject({ entry, box }: SceneObject): void {
    Keyboard.dismiss();
    navigation.navigate('WordDetail', { sceneWord: { entry, sceneId, sceneBox: box } });
  }

  function openToken(text: string, tokens: TextSpan[], token: TextSpan): void {
    const object = findSceneObject(objects, tokens, tokens.indexOf(token), lang);
    if (object) return openObject(object);
    const sentence = splitSentences(text, lang).findLast(
      ({ startIndex }) => startIndex <= token.startIndex,
    );
    const context = sentence && {
      text: sentence.text,
      startIndex: token.startIndex - sentence.startIndex,
    };
    Keyboard.dismiss();
    navigation.navigate('WordDetail', {
      selection: { term: token.text, lang, sourceType: 'scene', sceneId, context },
    });
  }

  return { openObject, openToken };
}
