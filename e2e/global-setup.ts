import { servePreviewBuild } from '@/dev/stack/preview-build';

export default async function setUpPreview(): Promise<() => void> {
  const preview = await servePreviewBuild();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
