import { QueryClientProvider } from '@tanstack/react-query';

import { queryClient } from '../../../../apps/mobile/src/api/queryClient';
import { useSessionStore } from '../../../../apps/mobile/src/stores/session';
import { AccountControls } from './AccountControls';
import { setDevControls, useDevControls } from './devControls';
import { OptionGroup } from './OptionGroup';
import { ProviderControls } from './ProviderControls';
import { SampleControls } from './SampleControls';

const CAMERA_LABELS = {
  granted: 'Allowed',
  undetermined: 'Not asked',
  denied: 'Denied',
  unavailable: 'Broken',
};

const PURCHASE_LABELS = {
  completed: 'Completes',
  cancelled: 'Cancelled',
  refused: 'Refused',
  pending: 'Pending',
  unavailable: 'No store',
};

export function ControlPanel() {
  const { cameraAccess, purchaseStatus } = useDevControls();
  const isSignedIn = useSessionStore((state) => Boolean(state.session));

  return (
    <QueryClientProvider client={queryClient}>
      <header>
        <h1>Wordglass preview</h1>
        <p>These controls stand in for the phone, the store and the AI provider.</p>
      </header>
      <section>
        <SampleControls />
        <OptionGroup
          label="Camera"
          options={CAMERA_LABELS}
          value={cameraAccess}
          onChange={(value) => setDevControls({ cameraAccess: value })}
        />
      </section>
      {isSignedIn && <AccountControls />}
      <section>
        <OptionGroup
          label="Next purchase"
          options={PURCHASE_LABELS}
          value={purchaseStatus}
          onChange={(value) => setDevControls({ purchaseStatus: value })}
        />
      </section>
      <ProviderControls />
    </QueryClientProvider>
  );
}
