const light = {
  background: "#F6F5F2",
  surface: "#FFFFFF",
  "surface-muted": "#ECEAE5",
  border: "#DFDCD5",
  text: "#171A20",
  "text-muted": "#5B616B",
  accent: "#FFB224",
  "on-accent": "#171A20",
  "accent-text": "#805000",
  "accent-surface": "#FFF2D6",
  success: "#17703F",
  "success-surface": "#DFF3E6",
  warning: "#A34A00",
  "warning-surface": "#FFEBD9",
  danger: "#B42318",
  "danger-surface": "#FDE5E2",
  info: "#1D55B8",
  "info-surface": "#E2ECFD",
  scrim: "rgba(15, 17, 21, 0.5)",
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  background: "#0F1115",
  surface: "#1A1D23",
  "surface-muted": "#262A32",
  border: "#323741",
  text: "#F2F1ED",
  "text-muted": "#A4AAB4",
  accent: "#FFB224",
  "on-accent": "#171A20",
  "accent-text": "#FFC75E",
  "accent-surface": "#3A2C0E",
  success: "#62D394",
  "success-surface": "#12301F",
  warning: "#FFA05C",
  "warning-surface": "#3B2210",
  danger: "#FF8F85",
  "danger-surface": "#3D1815",
  info: "#8FB8FF",
  "info-surface": "#16284A",
  scrim: "rgba(0, 0, 0, 0.7)",
};

export const COLORS = { light, dark };

export const TONE_COLORS = {
  neutral: { color: "text-muted", background: "surface-muted" },
  accent: { color: "accent-text", background: "accent-surface" },
  success: { color: "success", background: "success-surface" },
  warning: { color: "warning", background: "warning-surface" },
  danger: { color: "danger", background: "danger-surface" },
  info: { color: "info", background: "info-surface" },
} as const satisfies Record<string, { color: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
