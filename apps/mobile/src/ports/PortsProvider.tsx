import { createContext, use, type ReactNode } from 'react';

import type { Billing } from './billing';
import type { BrowserSignIn } from './browserSignIn';
import type { Camera } from './camera';
import type { Files } from './files';
import type { Photos } from './photos';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { Speech } from './speech';
import type { System } from './system';
import type { TextRecognition } from './textRecognition';

/** The device capabilities that the app receives from its entry point. */
export type Ports = {
  billing: Billing;
  browserSignIn: BrowserSignIn;
  camera: Camera;
  files: Files;
  photos: Photos;
  secureStorage: SecureStorage;
  sharing: Sharing;
  speech: Speech;
  system: System;
  textRecognition: TextRecognition;
};

const PortsContext = createContext<Ports | null>(null);

export function PortsProvider({ ports, children }: { ports: Ports; children: ReactNode }) {
  return <PortsContext value={ports}>{children}</PortsContext>;
}

export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (ports === null) {
    throw new Error('usePorts was called outside a PortsProvider.');
  }
  return ports;
}
