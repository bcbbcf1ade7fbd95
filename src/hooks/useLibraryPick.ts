export function useLibraryPick(_surveyId: string): () => void {
  return () => undefined;
}
