import type { Ports } from '../PortsProvider';
import { billing } from './billing';
import { createBrowserSignIn } from './browserSignIn';
import { camera } from './camera';
import { files } from './files';
import { photos } from './photos';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { speech } from './speech';
import { system } from './system';
import { textRecognition } from './textRecognition';

export const devicePorts: Ports = {
  billing,
  browserSignIn: createBrowserSignIn('wordglass://auth'),
  camera,
  files,
  photos,
  secureStorage,
  sharing,
  speech,
  system,
  textRecognition,
};
