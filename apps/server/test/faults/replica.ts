import { execaNode } from 'execa';
import getPort from 'get-port';
import { isServerHealthy } from '../production-server';

/** Runs the production bundle on a free loopback port. */
export async function startReplica(environment) {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const env = { ...environment, HOST: '127.0.0.1', PORT: String(port) };
  let subprocess;

  function assertRunning() {
    if (subprocess.exitCode !== null) {
      throw new Error(`Replica exited without a signal: port=${port}, exitCode=${subprocess.exitCode}`);
    }
  }

  function isHealthy() {
    assertRunning();
    return isServerHealthy(url);
  }

  function spawnProcess() {
    subprocess = execaNode('dist/main.js', {
      env,
      nodeOptions: [],
      stdout: 'ignore',
      stderr: 'inherit',
      reject: false,
    });
  }

  async function killProcess() {
    subprocess.kill('SIGKILL');
    await subprocess;
  }

  spawnProcess();
  return { url, assertRunning, spawnProcess, killProcess, isHealthy };
}
