// A piece's `draw(item, {random, ground})` gives its shapes, facing right.

/** 100 units tall, feet at the origin. `shadow` is the shadow's half width. */
export const standing = (shadow, draw, poses) => ({
  place: 'ground',
  shadow,
  draw,
  poses,
});

/** About 100 units across, centred on the origin. */
export const floating = (draw, poses) => ({ place: 'air', draw, poses });

/** Drawn across the scene, in the scene's own units. */
export const spread = draw => ({ place: 'spread', draw });

/** A spread that follows the ground, so it belongs to a layer. */
export const cover = draw => ({ ...spread(draw), needsGround: true });
