import { skipToken } from '@reduxjs/toolkit/query/react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { fileUrl, useGetFileQuery } from '../api/files';
import { selectToken } from '../store/session';

/**
 * An uploaded image, over `children` as its placeholder. Browsers cannot give an image a token, and
 * a `guarded` one may need re-authentication, so those come through the API instead.
 */
export function Photo({ id, label, guarded, resizeMode = 'cover', style, children }) {
  const token = useSelector(selectToken);
  const viaApi = guarded || Platform.OS === 'web';
  const { currentData } = useGetFileQuery(id && viaApi ? id : skipToken, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const source = viaApi
    ? currentData && { uri: currentData }
    : // Android drops the headers of a source that is not in an array.
      id && [{ uri: fileUrl(id), headers: token ? { Authorization: `Bearer ${token}` } : {} }];

  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      {children}
      {source ? (
        <Image
          source={source}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
