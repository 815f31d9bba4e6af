import { useState } from 'react';

import type { SessionTokens } from '../../../../apps/mobile/src/api/types';
import { createBrowserSignIn } from '../../../../apps/mobile/src/ports/device/browserSignIn';
import { useSignInRequest, type SignInRequest } from '../ports/browserSignIn';
import { TEST_LOGINS } from './testLogins';

const hostedSignIn = createBrowserSignIn(`${location.origin}/`);

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function ChooserDialog({ options, resolve }: SignInRequest) {
  const [chosenTitle, setChosenTitle] = useState<string>();
  const choices = [
    ...TEST_LOGINS,
    {
      title: 'Sign in with email',
      description: 'The code is printed in the terminal',
      signIn: (): Promise<SessionTokens | null> => hostedSignIn.requestTokens(options),
    },
  ];

  return (
    <dialog
      ref={showModal}
      className="preview chooser"
      aria-label="Test logins"
      lang="en"
      onCancel={() => resolve(null)}
    >
      <h1>Choose a test login</h1>
      <p>Only the preview offers these.</p>
      {choices.map(({ title, description, signIn }) => (
        <button
          key={title}
          disabled={chosenTitle !== undefined}
          onClick={() => {
            setChosenTitle(title);
            resolve(signIn());
          }}
        >
          <strong>{title}</strong>
          <small>{title === chosenTitle ? 'Signing in…' : description}</small>
        </button>
      ))}
      {chosenTitle === undefined && (
        <button className="cancel" onClick={() => resolve(null)}>
          <strong>Cancel</strong>
        </button>
      )}
    </dialog>
  );
}

export function SignInChooser() {
  const request = useSignInRequest();
  return request && <ChooserDialog {...request} />;
}
