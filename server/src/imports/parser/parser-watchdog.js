// Runs in a thread of the parser process, so it works while the main thread is blocked. V8's heap
// limit would not cover the buffers that a compressed PDF expands into.

const MAX_RESIDENT_BYTES = 512 * 1024 * 1024;
const CHECK_INTERVAL_MS = 100;
const serverPid = process.ppid;

setInterval(() => {
  const isOrphan = process.ppid !== serverPid;
  if (isOrphan || process.memoryUsage.rss() > MAX_RESIDENT_BYTES) {
    process.kill(process.pid, 'SIGKILL');
  }
}, CHECK_INTERVAL_MS);
