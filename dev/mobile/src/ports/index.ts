import type { Ports } from '../../../../apps/mobile/src/ports';
import { billing } from './billing';
import { browserSignIn } from './browserSignIn';
import { camera } from './camera';
import { files } from './files';
import { photos } from './photos';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { speech } from './speech';
import { system } from './system';
import { textRecognition } from './textRecognition';

export const fakePorts: Ports = {
  billing,
  browserSignIn,
  camera,
  files,
  photos,
  secureStorage,
  sharing,
  speech,
  system,
  textRecognition,
};
