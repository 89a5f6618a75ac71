import type { Frame } from "@/core/math/frames";
import type { Vector } from "@/core/math/vector";

const MAX_CACHE_SIZE = 256;

/** Memoises the pure function `compute`. When the cache is full, the oldest entry is evicted. */
export function memoizeByNumber<Value extends object>(compute: (key: number) => Value): (key: number) => Value {
  const cache = new Map<number, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue) return cachedValue;
    if (cache.size >= MAX_CACHE_SIZE) {
      const [oldestKey] = cache.keys();
      cache.delete(oldestKey);
    }
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}

/**
 * Approximates the smooth, costly function `computeVector` by cubic Lagrange interpolation between cached nodes. The
 * nodes lie at multiples of `step`, so a result never depends on earlier calls. For circular motion of ω radians per
 * step the relative error is 0.023·ω⁴.
 */
export function createInterpolator<F extends Frame>(
  computeVector: (time: number) => Vector<F>,
  step: number,
): (time: number) => Vector<F> {
  const getNode = memoizeByNumber((index) => computeVector(index * step));
  return (time) => {
    const index = Math.floor(time / step);
    const x = time / step - index;
    const node0 = getNode(index - 1);
    const node1 = getNode(index);
    const node2 = getNode(index + 1);
    const node3 = getNode(index + 2);
    const weight0 = (-x * (x - 1) * (x - 2)) / 6;
    const weight1 = ((x + 1) * (x - 1) * (x - 2)) / 2;
    const weight2 = (-(x + 1) * x * (x - 2)) / 2;
    const weight3 = ((x + 1) * x * (x - 1)) / 6;
    return [
      weight0 * node0[0] + weight1 * node1[0] + weight2 * node2[0] + weight3 * node3[0],
      weight0 * node0[1] + weight1 * node1[1] + weight2 * node2[1] + weight3 * node3[1],
      weight0 * node0[2] + weight1 * node1[2] + weight2 * node2[2] + weight3 * node3[2],
    ];
  };
}
