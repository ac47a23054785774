import cluster from 'node:cluster';

/**
 * Runs this program in several processes that share its port, because ranking keeps a core busy.
 * If one of them fails, all stop, and starting again is left to the supervisor.
 */
export function runWorkers(count: number): void {
  let isStopping = false;

  function stop() {
    isStopping = true;
    for (const worker of Object.values(cluster.workers ?? {})) worker?.process.kill();
  }

  for (let started = 0; started < count; started++) cluster.fork();

  cluster.on('exit', (_worker, code) => {
    if (isStopping) return;
    if (code !== 0) process.exitCode = 1;
    stop();
  });
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
