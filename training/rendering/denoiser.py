"""Binding for the RT filter of the Open Image Denoise 2 C API. Debian's Blender is built without it."""

import ctypes
from pathlib import Path

import numpy as np

from rendering.geometry import Array

OIDN_DEVICE_TYPE_CPU = 1
OIDN_FORMAT_FLOAT3 = 3
OIDN_QUALITY_FAST = 4


class Denoiser:
    def __init__(self, library_path: Path) -> None:
        self.library = library = ctypes.CDLL(str(library_path))
        library.oidnNewDevice.restype = library.oidnNewFilter.restype = ctypes.c_void_p
        self.device = ctypes.c_void_p(library.oidnNewDevice(OIDN_DEVICE_TYPE_CPU))
        library.oidnSetDeviceInt(self.device, b"numThreads", 1)
        library.oidnSetDeviceBool(self.device, b"setAffinity", False)
        library.oidnCommitDevice(self.device)
        self.filter = ctypes.c_void_p(library.oidnNewFilter(self.device, b"RT"))
        library.oidnSetFilterInt(self.filter, b"quality", OIDN_QUALITY_FAST)
        library.oidnSetFilterBool(self.filter, b"hdr", True)

    def denoise_image(self, color: Array, albedo: Array, normal: Array) -> Array:
        """All arguments are contiguous float32 arrays of shape (height, width, 3)."""
        output = np.empty_like(color)
        layout = [ctypes.c_size_t(value) for value in (color.shape[1], color.shape[0], 0, 0, 0)]
        for name, image in ((b"color", color), (b"albedo", albedo), (b"normal", normal), (b"output", output)):
            pointer = ctypes.c_void_p(image.ctypes.data)
            self.library.oidnSetSharedFilterImage(self.filter, name, pointer, OIDN_FORMAT_FLOAT3, *layout)
        self.library.oidnCommitFilter(self.filter)
        self.library.oidnExecuteFilter(self.filter)
        message = ctypes.c_char_p()
        if self.library.oidnGetDeviceError(self.device, ctypes.byref(message)):
            raise RuntimeError(f"oidnExecuteFilter failed: {message.value!r}")
        return output
