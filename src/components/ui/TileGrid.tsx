import { Children, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface TileGridProps extends PropsWithChildren {
  /** At the default font scale; larger text gets wider tiles and fewer columns. */
  minTileWidth: number;
}

/** Equal columns for its own width. A tile that grows takes the height of its row. */
export function TileGrid({ minTileWidth, children }: TileGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Until the first layout, the two columns of a phone.
  const [width, setWidth] = useState(2 * minTileWidth);
  const columnCount = Math.max(Math.floor(width / (minTileWidth * fontScale)), 1);

  return (
    <View
      className="-m-1 flex-row flex-wrap"
      // A hidden screen can report a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {Children.map(children, (tile) => (
        // Rounded down, or the last column can wrap.
        <View className="p-1" style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}>
          {tile}
        </View>
      ))}
    </View>
  );
}
