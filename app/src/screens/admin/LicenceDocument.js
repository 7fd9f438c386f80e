import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { layout } from '../../styles/layout';
import { LicenceImage } from './LicenceImage';

const MOST_ZOOM = 4;

/** A licence across the whole screen, with zoom for its small print. */
export default function LicenceDocument({ route }) {
  const window = useWindowDimensions();
  const [frame, setFrame] = useState(window);
  const [zoom, setZoom] = useState(1);
  const down = useRef(null);
  const across = useRef(null);

  function centre() {
    const middleOf = (side) => (side * (zoom - 1)) / 2;
    down.current.scrollTo({ y: middleOf(frame.height), animated: false });
    across.current.scrollTo({ x: middleOf(frame.width), animated: false });
  }

  const actions = (
    <>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        disabled={zoom === 1}
        onPress={() => setZoom(zoom - 1)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        disabled={zoom === MOST_ZOOM}
        onPress={() => setZoom(zoom + 1)}
      />
    </>
  );
  return (
    <Screen title="Licence" actions={actions} scroll={false} wide>
      <View style={layout.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <ScrollView ref={down} onContentSizeChange={centre}>
          <ScrollView ref={across} horizontal onContentSizeChange={centre}>
            <View style={{ width: frame.width * zoom, height: frame.height * zoom }}>
              <LicenceImage fileId={route.params.fileId} style={layout.fill} />
            </View>
          </ScrollView>
        </ScrollView>
      </View>
    </Screen>
  );
}
