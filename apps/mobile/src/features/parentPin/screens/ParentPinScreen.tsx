import { useRouteParams } from '../../../routes';
import { useConfirmPrompt } from '../../../stores/prompts';
import { PinChallenge } from '../components/PinChallenge';

export function ParentPinScreen() {
  const { promptId, reason } = useRouteParams<'ParentPin'>();
  return <PinChallenge reason={reason} onVerified={useConfirmPrompt(promptId)} />;
}
