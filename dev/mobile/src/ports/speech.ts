import type { Speech } from '../../../../apps/mobile/src/ports';

// Chromium loads its voices after the first call and returns none until then.
speechSynthesis.getVoices();

export const speech: Speech = {
  async speak(text, language) {
    const voice = speechSynthesis.getVoices().find(({ lang }) => lang.startsWith(language));
    if (!voice) return 'noVoice';

    speechSynthesis.cancel();
    return new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      utterance.onend = () => resolve('ended');
      utterance.onerror = ({ error }) => {
        if (error === 'interrupted' || error === 'canceled') resolve('ended');
        else reject(new Error(`Speech synthesis failed: ${error}`));
      };
      speechSynthesis.speak(utterance);
    });
  },

  stop: async () => speechSynthesis.cancel(),
};
