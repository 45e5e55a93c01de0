import {
  convertToMiles,
  convertToScreen,
  fitCamera,
  listRingRadii,
  panCamera,
  zoomCamera,
} from '../../../../src/features/zone/mapView/camera';

const SIZE = { width: 400, height: 400 };
const CIRCLE = { x: 0, y: 0, radius: 30 };
const FIT_OPTIONS = { padding: 20, markerSize: { width: 24, height: 32 } };
const CAMERA = { x: 200, y: 200, scale: 6 };

describe('fitCamera', () => {
  test('fills the padded view with a circle that has no pin', () => {
    expect(fitCamera({ circle: CIRCLE, pin: null }, SIZE, FIT_OPTIONS)).toEqual(CAMERA);
  });

  test('shows the whole marker of a pin 200 miles north, and the whole circle', () => {
    const pin = { x: 0, y: -200 };

    const camera = fitCamera({ circle: CIRCLE, pin }, SIZE, FIT_OPTIONS);

    expect(convertToScreen(pin, camera).y).toBeGreaterThan(FIT_OPTIONS.markerSize.height);
    expect(convertToScreen({ x: 0, y: CIRCLE.radius }, camera).y).toBeLessThan(SIZE.height);
  });
});

describe('panCamera', () => {
  test('moves the map by the offset', () => {
    expect(panCamera(CAMERA, { x: 30, y: -60 }, SIZE)).toEqual({ x: 230, y: 140, scale: 6 });
  });

  test('stops 200 miles from the origin', () => {
    const camera = panCamera(CAMERA, { x: 100000, y: 0 }, SIZE);

    expect(convertToMiles({ x: 200, y: 200 }, camera).x).toBe(-200);
  });
});

describe('zoomCamera', () => {
  test('keeps the map under the focus still', () => {
    const focus = { x: 80, y: 320 };

    const camera = zoomCamera(CAMERA, { factor: 2, focus }, SIZE);

    expect(convertToMiles(focus, camera)).toEqual(convertToMiles(focus, CAMERA));
  });

  test('zooms out to at most 500 miles across', () => {
    const camera = zoomCamera(CAMERA, { factor: 0.001, focus: CAMERA }, SIZE);

    expect(SIZE.width / camera.scale).toBe(500);
  });
});

describe('listRingRadii', () => {
  const size = { width: 300, height: 400 };

  test('lists a ring every 10 miles for a view 60 miles wide', () => {
    expect(listRingRadii({ x: 150, y: 200, scale: 5 }, size)).toEqual([10, 20, 30, 40, 50]);
  });

  test('omits the rings that end before a distant view', () => {
    const [firstRadius] = listRingRadii({ x: -350, y: 200, scale: 5 }, size);

    expect(firstRadius).toBe(50);
  });
});
