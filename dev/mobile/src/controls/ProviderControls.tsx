import { useMutation, useQuery } from '@tanstack/react-query';
import { create } from 'axios';

import { OptionGroup } from './OptionGroup';

const MODE_LABELS = {
  normal: 'Normal',
  slow: 'Slow',
  malformed: 'Malformed',
  refusing: 'Refusing',
  unavailable: 'Unavailable',
};
type Mode = keyof typeof MODE_LABELS;

const providerClient = create({ baseURL: process.env.EXPO_PUBLIC_FAKE_PROVIDER_URL });

export function ProviderControls() {
  const { data: response, refetch } = useQuery({
    queryKey: ['fakeProviderMode'],
    queryFn: () => providerClient.get<{ mode: Mode }>('/control/mode'),
  });
  const { mutate: setMode, error } = useMutation({
    mutationFn: (mode: Mode) => providerClient.put('/control/mode', { mode }),
    onSuccess: () => refetch(),
  });

  return (
    <section>
      <OptionGroup
        label="Stand-in AI provider"
        options={MODE_LABELS}
        value={response?.data.mode}
        onChange={setMode}
      />
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
