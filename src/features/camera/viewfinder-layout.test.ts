import { getViewfinderLayout } from './viewfinder-layout';

it.each([
  ['a 16:9 phone', { width: 375, height: 451 }, false, { width: 336, height: 448 }],
  ['a 20:9 phone', { width: 412, height: 700 }, false, { width: 411, height: 548 }],
  ['an upright tablet', { width: 820, height: 940 }, false, { width: 705, height: 940 }],
  ['a sideways tablet', { width: 1000, height: 704 }, true, { width: 936, height: 702 }],
])(
  "gives the preview and the overlay the photo's exact ratio on %s",
  (_device, availableSize, isWindowLandscape, expectedSize) => {
    const layout = getViewfinderLayout({ availableSize, isWindowLandscape, isOverlayRotated: false });

    expect(layout).toEqual({ frameSize: expectedSize, overlaySize: expectedSize });
  },
);

it('sizes a rotated overlay to cover the frame exactly', () => {
  const layout = getViewfinderLayout({
    availableSize: { width: 390, height: 600 },
    isWindowLandscape: false,
    isOverlayRotated: true,
  });

  expect(layout).toEqual({ frameSize: { width: 390, height: 520 }, overlaySize: { width: 520, height: 390 } });
});
