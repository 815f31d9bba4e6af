import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Connect a sheet to its route. Returns the function to call once the sheet has slid away. */
export function useSheetRoute(): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isClosed, setIsClosed] = useState(false);

  // On Android, a field of the screen below keeps its focus under a transparent route.
  useEffect(() => Keyboard.dismiss(), []);

  // `goBack` removes the top route, which may be a prompt that opened during the animation.
  useEffect(() => {
    if (isClosed && isFocused) navigation.goBack();
  }, [isClosed, isFocused, navigation]);

  return () => setIsClosed(true);
}
