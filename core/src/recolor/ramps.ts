import { ramp } from './dyes';

// The runs of color that colorways are made from. They follow the catalog's batiks, so that each shade can be bought.

export const WINE = ramp([28, 9, 7], [44, 15, 17], [56, 15, 30], [76, 10, 40], [94, 3, 50]);
export const CRIMSON = ramp([28, 9, 7], [46, 17, 17], [58, 19, 24], [72, 14, 24], [82, 8, 20], [95, 2, 20]);
export const RUST = ramp([28, 7, 34], [42, 11, 39], [62, 16, 45], [76, 14, 62], [94, 4, 75]);
export const GOLD = ramp([28, 5, 50], [45, 8, 75], [64, 12, 82], [80, 14, 84], [96, 5, 95]);
export const LEMON = ramp([40, 10, 45], [72, 15, 55], [82, 15, 85], [90, 13, 98], [97, 4, 97]);
export const PEACH = ramp([40, 12, 25], [70, 14, 30], [85, 8, 50], [95, 3, 60]);
export const BROWN = ramp([23, 3, 37], [45, 7, 52], [65, 9, 68], [82, 6, 76], [96, 2, 88]);
export const OLIVE = ramp([28, 5, 124], [50, 9, 116], [64, 11, 110], [80, 11, 98], [95, 4, 100]);
export const LEAF = ramp([28, 5, 160], [48, 11, 147], [66, 15, 138], [80, 14, 124], [96, 4, 118]);
export const EMERALD = ramp([26, 4, 167], [40, 8, 159], [54, 13, 156], [66, 13, 152], [78, 10, 158], [95, 4, 150]);
export const FERN = ramp([26, 4, 167], [46, 10, 150], [64, 12, 146], [80, 7, 150], [95, 3, 144]);
export const MINT = ramp([35, 6, 175], [66, 8, 172], [80, 9, 150], [89, 9, 125], [96, 3, 140]);
export const SPRUCE = ramp([26, 4, 185], [44, 7, 185], [72, 5, 165], [95, 2, 186]);
export const TEAL = ramp([26, 4, 215], [46, 8, 200], [68, 11, 202], [87, 6, 190], [96, 2, 186]);
export const SLATE = ramp([24, 5, 261], [46, 7, 255], [76, 5, 250], [95, 2, 250]);
export const BLUE = ramp([24, 5, 261], [40, 11, 258], [60, 13, 250], [82, 7, 248], [96, 2, 250]);
export const SAPPHIRE = ramp([24, 7, 277], [44, 17, 265], [62, 14, 252], [84, 6, 253], [95, 2, 250]);
export const INDIGO = ramp([22, 6, 272], [38, 10, 268], [58, 9, 272], [80, 6, 270], [95, 2, 270]);
export const PLUM = ramp([26, 8, 335], [44, 9, 320], [60, 7, 10], [76, 7, 62], [94, 4, 82]);
export const VIOLET = ramp([26, 8, 315], [38, 14, 303], [54, 15, 304], [76, 9, 302], [95, 3, 315]);
export const ROSE = ramp([26, 8, 347], [42, 15, 351], [62, 19, 353], [82, 9, 358], [95, 2, 355]);
export const GRAY = ramp([20, 1, 286], [98, 0, 286]);
export const FROST = ramp([26, 4, 230], [48, 5, 250], [72, 3, 255], [95, 1, 250]);
export const FALL_LEAVES = ramp([26, 7, 25], [40, 11, 32], [54, 14, 42], [64, 15, 55], [76, 14, 80], [92, 8, 92]);
export const AFTERGLOW = ramp([26, 8, 300], [42, 12, 310], [56, 14, 5], [70, 14, 42], [84, 12, 75], [95, 5, 85]);
export const DUSK = ramp([24, 7, 300], [42, 11, 298], [58, 10, 305], [74, 8, 15], [92, 5, 50]);
