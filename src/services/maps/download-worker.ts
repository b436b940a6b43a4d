import { MINUTE_MS } from '@varda/core/clock';
import { report } from '@/lib/report';
import type { Foundation } from '@/services/foundation';
import type { DownloadStore } from './download-store';
import {
  findDownload,
  getWaitReason,
  type MapDownload,
  type Pack,
  type PendingVersion,
} from './map-download';

export const STALL_TIMEOUT_MS = 2 * MINUTE_MS;

type RunnableDownload = MapDownload & { pending: PendingVersion };

/** Downloads pending packs one at a time while the network allows it. Returns a stop function. */
export function startDownloadWorker(
  { device, clock, conditions }: Foundation,
  store: DownloadStore
): () => void {
  const { state } = store;
  let transfer: { download: RunnableDownload; controller: AbortController } | null = null;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let isProcessing = false;
  let isStopped = false;

  function isRunnable(download: MapDownload | undefined): download is RunnableDownload {
    if (isStopped || !download?.pending || download.pending.failed) return false;
    return getWaitReason(download.pending, conditions.getState()) === null;
  }

  /** Does nothing if `download.pending` was cancelled or replaced in the meantime. */
  function updatePending(
    download: RunnableDownload,
    changes: Partial<PendingVersion>
  ): Promise<void> {
    return store.updateDownload(download.id, (current) =>
      current?.pending?.packs === download.pending.packs
        ? { ...current, pending: { ...current.pending, ...changes } }
        : current
    );
  }

  /** Sets the flag in memory first, because the cause of the failure may be a full disk. */
  function markFailed(download: RunnableDownload, error: unknown): void {
    report(error);
    state.setState(({ downloads }) => ({
      downloads: downloads.map((current) =>
        current.pending?.packs === download.pending.packs
          ? { ...current, pending: { ...current.pending, failed: true } }
          : current
      ),
    }));
    updatePending(download, {}).catch(report);
  }

  /** The timer is off in the background, where the system suspends transfers. */
  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    if (!transfer || !conditions.getState().foreground) return;
    const { download } = transfer;
    const message = `map download ${download.id} made no progress for ${STALL_TIMEOUT_MS} ms`;
    stallTimer = setTimeout(() => markFailed(download, new Error(message)), STALL_TIMEOUT_MS);
  }

  async function transferPack(download: RunnableDownload, pack: Pack): Promise<void> {
    const { name } = pack;
    const controller = new AbortController();
    let lastProgress = { fraction: 0, sizeBytes: 0 };
    transfer = { download, controller };
    state.setState({ activePack: { name, fraction: 0 } });
    restartStallTimer();
    try {
      const packSizeBytes = await device.maps.tileStore.downloadPack(name, pack, {
        signal: controller.signal,
        onProgress(progress) {
          // Android doesn't throttle events, and most repeat the previous fraction.
          const hasAdvanced = progress.fraction !== lastProgress.fraction;
          if (hasAdvanced) state.setState({ activePack: { name, fraction: progress.fraction } });
          if (hasAdvanced || progress.sizeBytes > lastProgress.sizeBytes) restartStallTimer();
          lastProgress = progress;
        },
      });
      await updatePending(download, {
        completedCount: download.pending.completedCount + 1,
        sizeBytes: download.pending.sizeBytes + packSizeBytes,
      });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      transfer = null;
      clearTimeout(stallTimer);
      state.setState({ activePack: null });
    }
  }

  async function installPendingVersion({
    id,
    pending: { packs, sizeBytes },
  }: RunnableDownload): Promise<void> {
    const installed = { packs, sizeBytes, downloadedAt: clock.now().toISOString() };
    await store.updateDownload(id, (current) =>
      current?.pending?.packs === packs ? { ...current, installed, pending: null } : current
    );
    store.deleteOrphanedPacks().catch(report);
  }

  async function processQueue(): Promise<void> {
    isProcessing = true;
    let download: RunnableDownload | undefined;
    while ((download = state.getState().downloads.find(isRunnable))) {
      const nextPack = download.pending.packs.at(download.pending.completedCount);
      try {
        await (nextPack ? transferPack(download, nextPack) : installPendingVersion(download));
      } catch (error) {
        markFailed(download, error);
      }
    }
    isProcessing = false;
  }

  function handleChange(): void {
    if (transfer) {
      const current = findDownload(state.getState(), transfer.download.id);
      const mayContinue =
        isRunnable(current) && current.pending.packs === transfer.download.pending.packs;
      if (!mayContinue) transfer.controller.abort();
    }
    if (!isProcessing) void processQueue();
  }

  const unsubscribeFromState = state.subscribe(handleChange);
  const unsubscribeFromConditions = conditions.subscribe((current, previous) => {
    if (current.foreground !== previous.foreground) restartStallTimer();
    handleChange();
  });
  handleChange();

  return () => {
    isStopped = true;
    unsubscribeFromState();
    unsubscribeFromConditions();
    transfer?.controller.abort();
  };
}
