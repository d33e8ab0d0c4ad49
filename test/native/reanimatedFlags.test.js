import { reanimated } from "../../package.json";

// With this flag on, Reanimated 4.5.1 drops an animated style that JavaScript has not collected within 2 s. After a
// stall or a suspension, the next React commit would then draw the map at an earlier camera.
test("Reanimated keeps settled styles on the native side", () => {
  expect(reanimated.staticFeatureFlags.FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS).toBe(false);
});
