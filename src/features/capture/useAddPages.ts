import { router } from 'expo-router';
import { useRef } from 'react';

import { isOutOfSpace } from '@/domain/problem';
import { countOf } from '@/domain/wording';
import { useDialogs } from '@/ui/sheets/useDialogs';
import { useToasts } from '@/ui/Toast';
import { useWorkspace } from '@/work/WorkspaceContext';

import { useSessionChooser } from './useSessionChooser';

interface Options {
  /** Pages go straight into this session instead of to the chooser. */
  sessionId?: string;
  importPdf(): void;
}

/** The ways of getting pages in. */
export function useAddPages({ sessionId, importPdf }: Options): { scan(): void; showChoices(): void } {
  const { scanner, captures, queue } = useWorkspace();
  const { showMenu, confirm, inform } = useDialogs();
  const { attempt } = useToasts();
  const chooseSession = useSessionChooser();
  const isCapturing = useRef(false);

  async function keepFrom(camera: () => Promise<string[]>): Promise<number> {
    const uris = await camera();
    const failures = await captures.keep(uris);
    if (failures > 0) {
      await inform({
        title: `${countOf(failures, 'page')} couldn't be collected`,
        message: 'Panna will look for them again the next time it starts.',
      });
    }
    return uris.length - failures;
  }

  async function takePhotos(): Promise<void> {
    while ((await keepFrom(scanner.takePhoto)) > 0) {
      const wantsMore = await confirm({
        title: `${countOf(captures.paths.length, 'page')} so far`,
        message: 'Is there another page?',
        confirmLabel: 'Take another photo',
        cancelLabel: 'Done',
        isHarmless: true,
      });
      if (!wantsMore) return;
    }
  }

  async function scanOrOfferPhotos(): Promise<void> {
    try {
      await keepFrom(scanner.scan);
    } catch (error) {
      if (isOutOfSpace(error)) throw error;
      const wantsPhoto = await confirm({
        title: "The scanner didn't open",
        message:
          'On Android it comes from Google Play services, which may be missing or out of date. A plain photo works without it.',
        confirmLabel: 'Take a plain photo',
        isHarmless: true,
      });
      if (wantsPhoto) await takePhotos();
    }
  }

  async function capture(collect: () => Promise<void>): Promise<void> {
    if (isCapturing.current) return;
    if (captures.paths.length > 0) {
      await inform({
        title: "Your last scan isn't saved",
        message: "Save or discard it first, so that the two don't get mixed.",
      });
      return chooseSession();
    }
    isCapturing.current = true;
    await attempt("The camera couldn't be opened", async () => {
      // Android kills a busy background app first, and the scanner's result would go with it.
      if (await scanner.requestCameraAccess()) await queue.pauseWhile(collect);
      else router.navigate({ pathname: '/camera-denied', params: { sessionId } });
    });
    isCapturing.current = false;
    if (captures.paths.length > 0) await chooseSession(sessionId);
  }

  const scan = (): void => void capture(scanOrOfferPhotos);
  const showChoices = (): void =>
    showMenu({
      title: sessionId ? 'Add pages' : 'New',
      items: [
        { icon: 'camera', label: 'Scan', detail: 'Crops and straightens each page', onPress: scan },
        { icon: 'file-plus', label: 'Import PDF', detail: 'Reads a scanned PDF on this phone', onPress: importPdf },
      ],
      aside: { label: 'No scanner? Take a plain photo', onPress: () => capture(takePhotos) },
    });
  return { scan, showChoices };
}
