import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

/** A search box that empties when a result is opened, and takes the focus again afterwards. */
export function useRepeatedSearch() {
  const inputRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const shouldRefocus = useRef(false);
  const isSearching = searchText !== '';

  useFocusEffect(
    useCallback(() => {
      if (shouldRefocus.current) inputRef.current?.focus();
      shouldRefocus.current = false;
    }, []),
  );

  const finishSearch = useCallback(() => {
    shouldRefocus.current = isSearching;
    setSearchText('');
  }, [isSearching]);

  return { searchText, setSearchText, finishSearch, inputRef };
}
