"""Randomized rooms, rendered inside Blender."""
