"""Shapes, text rules and prompt sections that the words, scenes and tutor apps share."""
