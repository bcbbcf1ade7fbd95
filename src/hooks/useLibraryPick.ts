import { useNavigation } from '@react-navigation/native';

/** Returns a function that starts a new record of `surveyId` from a library photo. */
export function useLibraryPick(surveyId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('PhotoImport', { surveyId });
}
