import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  TextWidget,
  type WidgetInfo,
} from 'react-native-android-widget';

import { FONT_FAMILIES, RADII, SPACING } from '@/constants/design-tokens';
import { TODAY_URL, type WidgetRecord, type WidgetSession } from '@/lib/widget/widget-store';

import type { WidgetAppearance } from './appearance';

type Colors = WidgetAppearance<number>['colors'];
type Props = {
  record: WidgetRecord;
  appearance: WidgetAppearance<number>;
  size: Pick<WidgetInfo, 'width' | 'height'>;
};
type LabelProps = { text: string; fontSize: number; color: Colors['text']; maxLines?: number };
type SessionProps = { session: WidgetSession; colors: Colors; isSmall: boolean };

/** The launcher resizes one widget freely; from this width it has the medium layout. */
const MEDIUM_WIDTH_DP = 260;
const LOGO_SIZE = 34;
/** The library has no baseline alignment. This is the difference between two labels' descents. */
const BASELINE_OFFSET = 5;
const FILL = { width: 'match_parent', height: 'match_parent' } as const;

// The library calls these components as plain functions: no hooks, fragments or null results.
function Label({ text, fontSize, color, maxLines = 1 }: LabelProps): ReactElement {
  const fontFamily = fontSize < 15 ? FONT_FAMILIES.semiBold : FONT_FAMILIES.bold;
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The widget cannot grow or scroll: scaled text would push the minutes out of it.
      allowFontScaling={false}
      style={{ fontSize, fontFamily, color }}
    />
  );
}

function SessionTexts({ session, colors, isSmall }: SessionProps): ReactElement {
  const { status, longStatus, nextDay, title, estMinutes, minutesUnit, seated, seatedLabel } =
    session;
  const spacer = <FlexWidget style={{ flex: 1 }} />;
  return (
    <FlexWidget style={FILL}>
      <Label text={isSmall ? status : longStatus} fontSize={14} color={colors.status} />
      {nextDay !== '' && <Label text={nextDay} fontSize={13} color={colors.secondaryText} />}
      {!isSmall && (
        <Label text={title} fontSize={20} color={colors.text} maxLines={nextDay === '' ? 2 : 1} />
      )}
      {!isSmall && spacer}
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end', flexGap: SPACING.xxs }}>
        <Label text={String(estMinutes)} fontSize={34} color={colors.text} />
        <FlexWidget style={{ marginBottom: BASELINE_OFFSET }}>
          <Label text={minutesUnit} fontSize={15} color={colors.text} />
        </FlexWidget>
        {!isSmall && seated && (
          <FlexWidget
            style={{
              paddingHorizontal: SPACING.xs,
              paddingVertical: SPACING.xxs,
              borderRadius: RADII.tag,
              backgroundColor: colors.tag,
            }}
          >
            <Label text={seatedLabel} fontSize={13} color={colors.status} />
          </FlexWidget>
        )}
      </FlexWidget>
      {isSmall && spacer}
      {isSmall && seated && <Label text={seatedLabel} fontSize={13} color={colors.secondaryText} />}
    </FlexWidget>
  );
}

export function AndroidWidget({
  record: { session, message },
  appearance: { colors, figure, logo },
  size,
}: Props): ReactElement {
  const isSmall = size.width < MEDIUM_WIDTH_DP;
  const hasFigure = Boolean(session) || !isSmall;
  const figureSize = Math.round(
    isSmall ? Math.min(size.width, size.height) / 2 : Math.min(size.width * 0.4, size.height * 0.9),
  );
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={message}
      style={{
        ...FILL,
        borderRadius: RADII.card,
        overflow: 'hidden',
        backgroundColor: colors.background,
      }}
    >
      {hasFigure && (
        <FlexWidget style={{ ...FILL, justifyContent: 'flex-end' }}>
          <FlexWidget
            style={{
              width: 'match_parent',
              height: Math.round(figureSize / 5),
              backgroundColor: colors.floor,
            }}
          />
        </FlexWidget>
      )}
      {hasFigure && (
        <FlexWidget
          style={{
            ...FILL,
            justifyContent: 'flex-end',
            alignItems: 'flex-end',
            paddingRight: isSmall ? 0 : SPACING.xs,
          }}
        >
          <ImageWidget image={figure} imageWidth={figureSize} imageHeight={figureSize} />
        </FlexWidget>
      )}
      <FlexWidget
        style={{
          ...FILL,
          paddingVertical: SPACING.sm,
          paddingLeft: SPACING.md,
          paddingRight: isSmall ? SPACING.xs : figureSize,
        }}
      >
        {session ? (
          <SessionTexts session={session} colors={colors} isSmall={isSmall} />
        ) : (
          <FlexWidget style={{ ...FILL, justifyContent: 'space-between' }}>
            <ImageWidget image={logo} imageWidth={LOGO_SIZE} imageHeight={LOGO_SIZE} />
            <Label text={message} fontSize={isSmall ? 16 : 20} color={colors.text} maxLines={4} />
          </FlexWidget>
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}
