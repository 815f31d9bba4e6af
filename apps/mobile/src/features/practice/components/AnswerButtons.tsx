import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components';
import { formatFutureDay } from '../../../i18n';
import { scheduleReview, type ReviewAnswer, type ReviewState } from '../../../stores/savedWords';

/** The height of two lines. Every footer button has it, so that a reveal does not resize the card. */
export const FOOTER_BUTTON_STYLE = { minHeight: 64 };

type Props = {
  reviewState: ReviewState;
  isScheduled: boolean;
  onAnswer: (answer: ReviewAnswer) => void;
};

export function AnswerButtons({ reviewState, isScheduled, onAnswer }: Props) {
  const { t } = useTranslation('practice');

  function formatInterval(answer: ReviewAnswer): string | undefined {
    if (!isScheduled) return undefined;
    return formatFutureDay(scheduleReview(reviewState, answer, new Date()).nextReviewAt);
  }

  return (
    <ButtonRow>
      {(['again', 'knewIt'] as const).map((answer) => (
        <Button
          key={answer}
          variant={answer === 'again' ? 'dangerTonal' : 'success'}
          label={t(`answers.${answer}`)}
          detail={formatInterval(answer)}
          onPress={() => onAnswer(answer)}
          style={FOOTER_BUTTON_STYLE}
        />
      ))}
    </ButtonRow>
  );
}
