export default async function stopServer() {
  globalThis.serverProcess.disconnect();
  await globalThis.serverProcess;
}
