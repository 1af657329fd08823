"""A Siamese convolutional network that maps an aligned photo pair to a change map at a quarter of its resolution."""

import torch
from torch import Tensor, nn
from torch.nn import functional

OUTPUT_STRIDE = 4
# In cells of the feature map.
SEARCH_RADIUS = 3
DESCRIPTOR_CHANNELS = 31


def create_convolution(in_channels: int, out_channels: int, size: int = 3, stride: int = 1) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(in_channels, out_channels, size, stride, (size - 1) // 2, bias=False),
        nn.BatchNorm2d(out_channels),
        nn.ReLU(inplace=True),
    )


def resize_like(source: Tensor, target: Tensor) -> Tensor:
    return functional.interpolate(source, target.shape[2:], mode="bilinear")


def normalize_photos(photos: Tensor) -> Tensor:
    """Return log intensity minus most of its local mean, which removes most of the exposure and smooth lighting."""
    log_intensity = torch.log(photos + 0.06) + 0.7
    local_mean = functional.avg_pool2d(functional.avg_pool2d(log_intensity, 16), 3, 1, 1, count_include_pad=False)
    return log_intensity - resize_like(0.75 * local_mean, log_intensity)


def swap_photos(features: Tensor) -> Tensor:
    """Exchange the halves of a batch that holds the check photos followed by the references."""
    check, reference = features.chunk(2)
    return torch.cat([reference, check])


class Residual(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.convolution = create_convolution(channels, channels)

    def forward(self, features: Tensor) -> Tensor:
        return features + self.convolution(features)


class LocalMatcher(nn.Module):
    """Attention over the other photo's cells within SEARCH_RADIUS, which absorbs parallax and small shifts."""

    def __init__(self, in_channels: int, descriptor_channels: int) -> None:
        super().__init__()
        self.projection = nn.Sequential(
            nn.Conv2d(in_channels, descriptor_channels, 1, bias=False), nn.BatchNorm2d(descriptor_channels)
        )
        self.log_sharpness = nn.Parameter(torch.tensor(2.7))

    def forward(self, features: Tensor) -> Tensor:
        """Return each descriptor's absolute difference from its match, and their cosine similarity."""
        descriptors = functional.normalize(self.projection(features).permute(0, 2, 3, 1), dim=3)
        height, width, row_count = descriptors.shape[1], descriptors.shape[2], 2 * SEARCH_RADIUS + 1
        # One matrix product per row, over all columns of the nearby rows, is faster than a product per displacement.
        padded = functional.pad(swap_photos(descriptors), (0, 0, 0, 0, SEARCH_RADIUS, SEARCH_RADIUS))
        candidates = torch.cat([padded[:, offset : offset + height] for offset in range(row_count)], 2)
        columns = torch.arange(width)
        # Not float(): it exports as a Cast, for which V8 takes 150 MB to compile onnxruntime-web's kernel.
        range_penalty = torch.where((columns[:, None] - columns).abs() > SEARCH_RADIUS, 100.0, 0.0).repeat(1, row_count)
        scores = (descriptors * self.log_sharpness.exp()) @ candidates.transpose(2, 3) - range_penalty
        matches = scores.softmax(3) @ candidates
        similarity = (descriptors * matches).sum(3, keepdim=True)
        return 4 * torch.cat([(descriptors - matches).abs(), similarity], 3).permute(0, 3, 1, 2)


class Comparison(nn.Module):
    """Features of the differences between the two photos, which do not depend on their order."""

    def __init__(self, in_channels: int, out_channels: int) -> None:
        super().__init__()
        self.matcher = LocalMatcher(in_channels, DESCRIPTOR_CHANNELS)
        self.convolution = create_convolution(2 * in_channels + DESCRIPTOR_CHANNELS + 1, out_channels, 1)

    def forward(self, features: Tensor) -> Tensor:
        evidence = torch.cat([features, (features - swap_photos(features)).abs(), self.matcher(features)], 1)
        return torch.add(*self.convolution(evidence).chunk(2))


class ChangeNetwork(nn.Module):
    """The numeric suffix of a name is the stride of its feature map."""

    def __init__(self) -> None:
        super().__init__()
        self.encoder4 = nn.Sequential(create_convolution(3, 16, 4, 2), create_convolution(16, 32, 3, 2))
        self.encoder8 = nn.Sequential(create_convolution(32, 48, 3, 2), Residual(48), Residual(48))
        self.encoder16 = create_convolution(48, 48, 3, 2)
        self.comparison16 = Comparison(48, 64)
        self.comparison8 = Comparison(48, 48)
        self.comparison4 = create_convolution(32, 16, 1)
        self.downsample16 = create_convolution(48, 64, 3, 2)
        self.context16 = Residual(64)
        self.context32 = nn.Sequential(create_convolution(64, 64, 3, 2), Residual(64), Residual(64))
        self.decoder16 = nn.Sequential(Residual(64), create_convolution(64, 48, 1))
        self.decoder8 = nn.Sequential(Residual(48), create_convolution(48, 16))
        self.decoder4 = nn.Sequential(Residual(16), nn.Conv2d(16, 1, 1))
        nn.init.constant_(self.decoder4[-1].bias, -3)

    def forward(self, reference: Tensor, check: Tensor, overlap: Tensor) -> Tensor:
        """Return logits. `reference` and `check` are RGB in [0, 1]; `overlap` is 1 where both show the room."""
        photos = normalize_photos(torch.cat([check, reference])) * torch.cat([overlap, overlap])
        features4 = self.encoder4(photos)
        features8 = self.encoder8(features4)

        change8 = self.comparison8(features8)
        change4 = self.comparison4(torch.sub(*features4.chunk(2)).abs())

        change16 = self.context16(self.downsample16(change8) + self.comparison16(self.encoder16(features8)))
        change16 = self.decoder16(change16 + resize_like(self.context32(change16), change16))
        change8 = self.decoder8(change8 + resize_like(change16, change8))
        return self.decoder4(change4 + resize_like(change8, change4))
