export function excludeDatabaseFromBackup(): void {}
