import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Closes this sheet, and with a `depth` of 2 the one beneath it too. Does nothing once the sheet
 * has gone, since a slow save or purchase may finish after the user has closed it.
 */
export function useCloseSheet(depth = 1): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(depth));
  };
}
