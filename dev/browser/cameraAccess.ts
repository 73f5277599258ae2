import { showSystemDialog } from './systemDialog';

const ANSWER = 'cameraAccess';

/** Stands in for both the permission prompt and the phone's settings. */
export async function askForCameraAccess(): Promise<void> {
  const answer = await showSystemDialog({
    title: 'Camera access',
    message: 'A phone asks this once. The preview never opens your camera.',
    buttons: ['Allow', 'Deny'],
  });
  localStorage.setItem(ANSWER, answer);
}

export async function requestCameraAccess(): Promise<boolean> {
  if (!localStorage.getItem(ANSWER)) await askForCameraAccess();
  return localStorage.getItem(ANSWER) === 'Allow';
}
