import type { Sharing } from '../../../../apps/mobile/src/ports';

export const sharing: Sharing = {
  async shareTextFile({ name, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/plain' }));
    link.download = name;
    link.click();
  },
};
