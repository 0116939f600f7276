import { COLORS } from "@luxkontor/ui";
import { useId } from "react";
import Svg, { Defs, Ellipse, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";

const { accent: AMBER, text: HOUSING, "text-muted": HOUSING_SHADOW } = COLORS.dark;
const { "accent-surface": LAMP } = COLORS.light;

// Half widths at the lamp and at the bottom edge. The overlapping cones are brightest along the beam's axis.
const LIGHT_CONES = [
  { top: 62, bottom: 195, opacity: 0.3 },
  { top: 55, bottom: 160, opacity: 0.4 },
  { top: 44, bottom: 118, opacity: 0.55 },
];

/** The brand's pendant luminaire with its light cone. It hangs from the top edge of its parent. */
export function LuminaireIllustration() {
  const id = useId();
  return (
    <Svg width="100%" height="100%" viewBox="-195 0 390 360" preserveAspectRatio="xMidYMin meet" aria-hidden>
      <Defs>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={AMBER} stopOpacity={0.2} />
          <Stop offset={1} stopColor={AMBER} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}cone`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={AMBER} />
          <Stop offset={0.45} stopColor={AMBER} stopOpacity={0.26} />
          <Stop offset={1} stopColor={AMBER} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id={`${id}cord`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={HOUSING} stopOpacity={0} />
          <Stop offset={0.7} stopColor={HOUSING} />
        </LinearGradient>
        <LinearGradient id={`${id}housing`}>
          <Stop offset={0} stopColor={HOUSING_SHADOW} />
          <Stop offset={0.25} stopColor={HOUSING} />
          <Stop offset={0.55} stopColor={HOUSING} />
          <Stop offset={1} stopColor={HOUSING_SHADOW} />
        </LinearGradient>
      </Defs>
      <Ellipse cy={180} rx={195} ry={180} fill={`url(#${id}glow)`} />
      {LIGHT_CONES.map(({ top, bottom, opacity }) => (
        <Path
          key={top}
          d={`M${-top} 126H${top}L${bottom} 360H${-bottom}Z`}
          fill={`url(#${id}cone)`}
          opacity={opacity}
        />
      ))}
      <Rect x={-2} width={4} height={48} fill={`url(#${id}cord)`} />
      <Rect x={-14} y={46} width={28} height={22} rx={4} fill={`url(#${id}housing)`} />
      <Path d="M-70 124C-66 88 -38 63 0 63S66 88 70 124Z" fill={`url(#${id}housing)`} />
      <Ellipse cy={124} rx={70} ry={10} fill={AMBER} />
      <Ellipse cy={125} rx={52} ry={6} fill={LAMP} />
    </Svg>
  );
}
