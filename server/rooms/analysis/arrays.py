import numpy as np
from numpy.typing import NDArray

# An 8-bit image with shape (height, width) or (height, width, channel), in RGB order.
Pixels = NDArray[np.uint8]

FloatArray = NDArray[np.floating]
