export default async function closeStack() {
  await globalThis.contractStack.close();
}
