export function useHealthExport(): void {}
