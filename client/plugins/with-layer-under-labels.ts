import { type ConfigPlugin, withPodfile } from 'expo/config-plugins';

const LEVEL = 'level:MKOverlayLevelAboveRoads';
const RUBY = String.raw`
# Puts the map's overlays under Apple's labels.
maps = File.dirname(%x(node --print "require.resolve('react-native-maps/package.json')").strip)
%w[AIRMap.mm AIRMapUrlTile.m AIRMapPolygon.m].each do |name|
  path = File.join(maps, 'ios/AirMaps', name)
  File.binwrite(path, File.binread(path).gsub(/ addOverlay:([^\]]+?)( level:\w+)?\]/, ' addOverlay:\1 ${LEVEL}]'))
end
`;

/** react-native-maps draws overlays over Apple's labels, with no way to choose, so the Podfile edits those calls. */
const withLayerUnderLabels: ConfigPlugin = (config) =>
  withPodfile(config, (mod) => {
    if (!mod.modResults.contents.includes(LEVEL)) mod.modResults.contents += RUBY;
    return mod;
  });

export default withLayerUnderLabels;
