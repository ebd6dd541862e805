import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { defineStyles, palettes, useScheme } from '~/styles';

// One string a floor: "x" is a window with its light on.
const left = ['.x', '..', 'x.', '.x'];
const home = ['x.x', '.xx', 'xx.', 'x.x'];
const right = ['x.', '.x', '..'];

function Floors({
  floors,
  unlit,
}: {
  floors: string[];
  unlit: ViewStyle;
}): ReactElement[] {
  const styles = useStyles();
  return floors.map((floor, level) => (
    <View key={level} style={styles.floor}>
      {[...floor].map((mark, column) => (
        <View
          key={column}
          style={[styles.window, mark === 'x' ? styles.lit : unlit]}
        />
      ))}
    </View>
  ));
}

/** Three buildings at dusk, and the middle one's door open. */
export function Street(): ReactElement {
  const styles = useStyles();
  const walls = useScheme() === 'dark' ? styles.nightWalls : styles.dayWalls;
  return (
    <View aria-hidden style={styles.street}>
      <View style={styles.buildings}>
        <View style={[styles.building, styles.neighbour]}>
          <Floors floors={left} unlit={styles.blank} />
        </View>
        <View style={styles.centred}>
          <View style={[styles.cornice, walls]} />
          <View style={[styles.building, styles.home, walls]}>
            <Floors floors={home} unlit={styles.shaded} />
            <View style={[styles.door, styles.lit]}>
              <View style={[styles.knob, walls]} />
            </View>
          </View>
        </View>
        <View style={[styles.building, styles.neighbour]}>
          <Floors floors={right} unlit={styles.blank} />
        </View>
      </View>
      <View style={styles.pavement} />
      <View style={[styles.step, styles.lit]} />
      <View style={[styles.step, styles.lowerStep, styles.lit]} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  street: { alignItems: 'center' },
  buildings: { flexDirection: 'row', alignItems: 'flex-end' },
  centred: { alignItems: 'center' },
  building: { alignItems: 'center', gap: 12, padding: 14 },
  neighbour: {
    paddingBottom: 28,
    marginHorizontal: -2,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.inset,
  },
  home: { paddingHorizontal: 20, paddingBottom: 0 },
  dayWalls: { backgroundColor: colors.accent },
  nightWalls: { backgroundColor: colors.band },
  cornice: { width: 138, height: 8, marginBottom: 3, borderRadius: 2 },
  floor: { flexDirection: 'row', gap: 14 },
  window: { width: 18, height: 24, borderRadius: 2 },
  lit: { backgroundColor: palettes.dark.accent },
  blank: { backgroundColor: colors.band },
  shaded: { backgroundColor: 'rgba(0, 0, 0, 0.28)' },
  door: {
    width: 36,
    height: 54,
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
  },
  knob: {
    position: 'absolute',
    top: 29,
    right: 6,
    width: 5,
    height: 5,
    borderRadius: 3,
  },
  pavement: { alignSelf: 'stretch', height: 2, backgroundColor: colors.band },
  step: { width: 52, height: 5, marginTop: 3, borderRadius: 2 },
  lowerStep: { width: 72 },
}));
