import { EXERCISE_IDS } from '@/lib/catalog/types';
import { createStill } from '@/lib/figure/scene';
import { layOutViewport, type ViewportOptions } from '@/lib/figure/viewport-layout';

const PHONE: ViewportOptions = {
  width: 390,
  height: 440,
  insetTop: 150,
  align: 'center',
  lowEnergy: false,
};
const DRAWINGS = EXERCISE_IDS.flatMap((exerciseId) =>
  [undefined, '#2563EB'].map((guideColor) =>
    createStill({ exerciseId, easier: false, appearance: 'medium', scheme: 'light', guideColor }),
  ),
);

test.each([
  PHONE,
  { ...PHONE, width: 280, height: 120, insetTop: 0 },
  { ...PHONE, width: 700, height: 820, plantSide: 'right' as const },
])('every figure fits below the inset of a $width × $height viewport', (options) => {
  const overflowing = DRAWINGS.map((drawing) => layOutViewport(drawing, options).figure).filter(
    ({ x, y, width, height }) =>
      x < 0 || y < options.insetTop || x + width > options.width || y + height > options.height,
  );

  expect(overflowing).toEqual([]);
});

test('right alignment leaves the left of the viewport free for text', () => {
  const leftEdges = DRAWINGS.map(
    (drawing) => layOutViewport(drawing, { ...PHONE, align: 'right' }).figure.x,
  );

  expect(Math.min(...leftEdges)).toBeGreaterThan(PHONE.width * 0.42);
});

test.each(['left', 'right'] as const)('the plant stands on the %s of the figure', (plantSide) => {
  const { plant, circle } = layOutViewport(DRAWINGS[0], { ...PHONE, plantSide });

  expect(plant!.x < circle.x ? 'left' : 'right').toBe(plantSide);
});

test('low energy lowers the circle', () => {
  const [drawing] = DRAWINGS;

  expect(layOutViewport(drawing, { ...PHONE, lowEnergy: true }).circle.y).toBeGreaterThan(
    layOutViewport(drawing, PHONE).circle.y,
  );
});

test('a close-up fills the circle', () => {
  const { figure, circle } = layOutViewport(
    DRAWINGS.find(({ closeUp }) => closeUp)!,
    PHONE,
  );

  expect(figure).toEqual({
    x: circle.x - circle.radius,
    y: circle.y - circle.radius,
    width: 2 * circle.radius,
    height: 2 * circle.radius,
  });
});
