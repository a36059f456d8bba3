import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import { memo, type ReactElement } from "react";
import { usePalette, type Tone } from "@/lib/theme/palette";

const GLYPHS = {
  home: "home-variant",
  library: "book-open-page-variant",
  words: "bookmark-multiple",
  profile: "chart-box",
  back: "arrow-left",
  close: "close",
  previous: "chevron-left",
  next: "chevron-right",
  search: "magnify",
  filter: "tune-variant",
  sort: "sort",
  refresh: "refresh",
  settings: "cog-outline",
  lock: "lock",
  download: "download-outline",
  downloaded: "cloud-check-outline",
  offline: "cloud-off-outline",
  play: "play",
  pause: "pause",
  playFromHere: "playlist-play",
  listen: "volume-high",
  copy: "content-copy",
  textSettings: "format-size",
  keyWords: "format-list-bulleted",
  tap: "gesture-tap",
  reveal: "eye-outline",
  note: "lightbulb-on-outline",
  lookedUp: "history",
  sentence: "text",
  pairs: "view-split-vertical",
  save: "bookmark-plus-outline",
  saved: "bookmark-check",
  delete: "trash-can-outline",
  right: "check-circle",
  wrong: "close-circle",
  check: "check",
  unchosen: "radiobox-blank",
  chosen: "radiobox-marked",
  flashcards: "cards-outline",
  challenge: "lightning-bolt",
  test: "clipboard-check-outline",
  clock: "timer-outline",
  points: "star-four-points",
  streak: "fire",
  badge: "trophy",
  premium: "crown-outline",
  plan: "calendar-check-outline",
  info: "information-outline",
  warning: "alert-circle-outline",
  document: "file-document-outline",
  science: "flask-outline",
  technology: "chip",
  environment: "leaf",
  health: "heart-pulse",
  psychology: "head-lightbulb-outline",
  society: "account-group-outline",
  history: "pillar",
  economy: "chart-line",
  arts: "palette-outline",
  education: "school-outline",
} satisfies Record<string, MaterialDesignIconsIconName>;

export type IconName = keyof typeof GLYPHS;

type Props = { name: IconName; size?: number; tone?: Tone };

export const Icon = memo(function Icon({ name, size = 24, tone = "text" }: Props): ReactElement {
  // The box is fixed, so nothing moves when the icon font arrives.
  const box = { width: size, height: size, lineHeight: size };
  return (
    <MaterialDesignIcons name={GLYPHS[name]} size={size} color={usePalette()[tone]} style={box} aria-hidden />
  );
});
