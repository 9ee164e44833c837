import { Asset } from 'expo-asset';
import {
  Children,
  type CSSProperties,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  ImageWidget,
  type ImageWidgetProps,
  OverlapWidget,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';

type LayoutProps = { style?: FlexWidgetStyle; children?: ReactNode };

function convertStyle({
  width,
  height,
  flexGap,
  paddingHorizontal,
  paddingVertical,
  ...style
}: FlexWidgetStyle = {}): CSSProperties {
  return {
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'flex-start',
    boxSizing: 'border-box',
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    gap: flexGap,
    padding: `${paddingVertical ?? 0}px ${paddingHorizontal ?? 0}px`,
    ...(style as CSSProperties),
  };
}

/** Draws the Android widget's element tree as HTML: an approximation of the launcher's layout. */
export function convertWidgetToHtml(node: ReactNode): ReactNode {
  if (!isValidElement<LayoutProps>(node)) return null;
  const { type, props } = node;

  if (type === TextWidget) {
    const { text, style, maxLines } = props as TextWidgetProps;
    const clamp: CSSProperties = {
      display: '-webkit-box',
      WebkitBoxOrient: 'vertical',
      WebkitLineClamp: maxLines,
      whiteSpace: 'pre-line',
      overflow: 'hidden',
    };
    return <span style={{ ...(style as CSSProperties), ...clamp }}>{text}</span>;
  }
  if (type === ImageWidget) {
    const { image, imageWidth, imageHeight } = props as ImageWidgetProps;
    return <img alt="" src={Asset.fromModule(image).uri} width={imageWidth} height={imageHeight} />;
  }
  if (type === FlexWidget) {
    return (
      <div style={convertStyle(props.style)}>
        {Children.map(props.children, convertWidgetToHtml)}
      </div>
    );
  }
  if (type === OverlapWidget) {
    return (
      <div style={{ ...convertStyle(props.style), position: 'relative' }}>
        {Children.map(props.children, (child) => (
          <div style={{ position: 'absolute', inset: 0 }}>{convertWidgetToHtml(child)}</div>
        ))}
      </div>
    );
  }
  return convertWidgetToHtml((type as (componentProps: object) => ReactElement)(props));
}
