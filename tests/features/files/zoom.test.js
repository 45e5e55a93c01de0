import { INITIAL_ZOOM, panZoom, scaleZoom } from '../../../src/features/files/detail/zoom';

const SIZE = { width: 400, height: 800 };
const FOCAL_POINT = { focalX: 100, focalY: 200 };
const DOUBLE_ZOOM = { scale: 2, offsetX: 100, offsetY: 200 };

test('scaleZoom keeps the focal point in position', () => {
  expect(scaleZoom(INITIAL_ZOOM, { factor: 2, ...FOCAL_POINT }, SIZE)).toEqual(DOUBLE_ZOOM);
});

test('scaleZoom centers the content at the minimum scale', () => {
  expect(scaleZoom(DOUBLE_ZOOM, { factor: 0.1, ...FOCAL_POINT }, SIZE)).toEqual(INITIAL_ZOOM);
});

test('panZoom stops at the edges of the content', () => {
  const zoom = panZoom(DOUBLE_ZOOM, { changeX: 900, changeY: -900 }, SIZE);

  expect(zoom).toEqual({ scale: 2, offsetX: 200, offsetY: -400 });
});
