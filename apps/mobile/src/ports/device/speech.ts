import * as ExpoSpeech from 'expo-speech';

import type { Speech } from '../speech';

export const speech: Speech = {
  async speak(text, language) {
    // Without a matching voice, both platforms read the text aloud in the device's language.
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    if (!voices.some((voice) => voice.language.split('-')[0] === language)) return 'noVoice';

    await ExpoSpeech.stop();
    return new Promise((resolve, reject) => {
      ExpoSpeech.speak(text, {
        // Android passes this value to `Locale(language)`, which accepts no region.
        language,
        // iOS: the app's own audio session follows the silent switch.
        useApplicationAudioSession: false,
        onDone: () => resolve('ended'),
        onStopped: () => resolve('ended'),
        onError: reject,
      });
    });
  },

  stop: () => ExpoSpeech.stop(),
};
