import { Image, View } from 'react-native';
import { useGetFileQuery } from '../../api/files';
import { QueryState } from '../../components/QueryState';
import { Skeleton } from '../../components/Skeleton';
import { layout } from '../../styles/layout';

// Each fetch is recorded and may ask for a code, so none happens unasked.
const ONLY_ON_DEMAND = { refetchOnFocus: false, refetchOnReconnect: false };

/** A licence photo that fits `style`, or the reason why it could not be fetched. */
export function LicenceImage({ fileId, style }) {
  const query = useGetFileQuery(fileId, ONLY_ON_DEMAND);
  return (
    <QueryState query={query} loading={<Skeleton cards={1} />}>
      {(uri) => (
        <View style={style}>
          <Image
            accessible
            accessibilityLabel="Licence document"
            source={{ uri }}
            resizeMode="contain"
            style={layout.fill}
          />
        </View>
      )}
    </QueryState>
  );
}
