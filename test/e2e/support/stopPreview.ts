export default function stopPreview() {
  return globalThis.stopPreview();
}
