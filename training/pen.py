"""Handwriting drawn stroke by stroke, since people shape many letters as no typeface does."""

import random
import re
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from scipy.interpolate import make_interp_spline

from alphabet import RAKAR, REPH, SHORT_I, VIRAMA, in_ink_order
from faces import BODY, Glyph
from wear import chance

OLD_CONJUNCTS = ("ग्र", "प्र", "भ्र", "म्र", "त्त", "श्व")
_SIGNS = {*"ेैुूृंँॅ़", VIRAMA, RAKAR, REPH}
_PARTS = {"आ": "अा", "ओ": "अाे", "औ": "अाै", "ऑ": "अाॅ", "ऐ": "एे", "ो": "ाे", "ौ": "ाै", "ॉ": "ाॅ", "ई": ("इ", REPH)}
_LIGATURE = re.compile("क् ष(?!्)|ज् ञ(?!्)|[तश] ्र")
_PIXELS_PER_UNIT = BODY / 10
_SUBPIXEL_BITS = 3


@dataclass
class _Form:
    strokes: list[np.ndarray]
    stem: float | None


def _curve(stroke: str) -> np.ndarray:
    points = np.array([point.split(",") for point in stroke.split()], float)
    along = np.concatenate([[0], np.cumsum(np.linalg.norm(np.diff(points, axis=0), axis=1) ** 0.5)])
    spline = make_interp_spline(along, points, k=min(2, len(points) - 1))
    return np.asarray(spline(np.linspace(0, along[-1], 3 * len(points))))


def _load_forms() -> dict[str, list[_Form]]:
    forms = defaultdict(list)
    for row in Path(__file__).with_name("pen_strokes.txt").read_text(encoding="utf-8").splitlines():
        if not row.startswith("#"):
            letter, _, drawing = row.partition(" ")
            strokes, _, stem = drawing.partition("|")
            forms[letter].append(_Form([_curve(part) for part in strokes.split(";")], float(stem) if stem else None))
    return dict(forms)


_FORMS = _load_forms()


class Hand:
    """One writer's habits."""

    def __init__(self) -> None:
        self.unsteadiness = random.uniform(0.5, 1.45)
        self.letter_gap = random.triangular(0.5, 4.5, 1.5)
        self.sign_size = random.uniform(0.8, 1.45)
        self.headline_lift = random.choice([0, 0, random.uniform(0, 2.2)])
        self.headline_chance = random.choice([1, 1, 1, 0.8, 0.2])

    def write(self, word: str) -> tuple[list[Glyph], float] | None:
        """The word's ink and width, or nothing if it has a character that we have no strokes for."""
        strokes: list[np.ndarray] = []
        x = anchor = 0.0
        for part in _parts_of(word):
            is_half = part not in _FORMS
            if not (forms := _FORMS.get(part.removesuffix(VIRAMA) if is_half else part)):
                return None
            form = random.choice(forms)
            if part in _SIGNS:
                strokes += self._sign(form, anchor)
                continue
            stem = [] if is_half or form.stem is None else [np.linspace([form.stem, 0], [form.stem, 10], 5)]
            letter = [stroke + np.array([x, 0]) for stroke in self._shaken(form.strokes + stem)]
            right = x + 1 if part == SHORT_I else max(stroke[:, 0].max() for stroke in letter)
            anchor = right if form.stem or part in "ाी" else x + 0.6 * (right - x)
            strokes += letter + (self._sign(_FORMS[VIRAMA][0], anchor) if is_half and form.stem is None else [])
            x = right + self.letter_gap * random.uniform(0.5, 1.4) * (0.1 if part.endswith(VIRAMA) else 1)
        if word[0].isalpha() and chance(self.headline_chance):
            strokes.append(self._headline(x - self.letter_gap))
        return [_ink(strokes)], x * _PIXELS_PER_UNIT

    def _sign(self, form: _Form, anchor: float) -> list[np.ndarray]:
        root = np.array([0, np.clip(form.strokes[0][0, 1], 0, 10)])
        place = root + np.array([anchor + random.gauss(0, 0.5), 0 if root[1] else -self.headline_lift])
        return [(stroke - root) * self.sign_size + place for stroke in self._shaken(form.strokes)]

    def _shaken(self, strokes: list[np.ndarray]) -> list[np.ndarray]:
        """Leans, stretches and bends a letter as a whole, and lets each stroke miss its place a little."""
        lean = np.eye(2) + np.random.randn(2, 2) * self.unsteadiness * [[0.13, 0.07], [0.07, 0.08]]
        waves, phases = np.random.randn(2, 2) * 0.45, np.random.rand(2) * 2 * np.pi
        return [
            stroke @ lean + (np.sin(stroke @ waves + phases) * 0.55 + np.random.randn(2) * 0.22) * self.unsteadiness
            for stroke in strokes
        ]

    def _headline(self, width: float) -> np.ndarray:
        start = random.uniform(-2, 1) if chance(0.7) else random.uniform(0, min(8, width / 2))
        xs = np.linspace(start, width + random.uniform(-1, 3), 4)
        return np.stack([xs, np.random.randn(4) * 0.45 * self.unsteadiness - self.headline_lift], 1)


def _parts_of(word: str) -> list[str]:
    tokens = _LIGATURE.sub(lambda match: match[0].replace(" ", ""), " ".join(in_ink_order(word))).split()
    return [part for token in tokens for part in _PARTS.get(token, [token])]


def foundry_sort(conjunct: str, width: float, weight: int) -> Glyph:
    """An old form of a conjunct, drawn to stand among a font's letters. `weight` is their stems' width."""
    form = random.choice(_FORMS[conjunct])
    assert form.stem is not None
    right = form.stem + 2
    headline = np.array([[form.stem - 2 if conjunct[0] in "भश" else -1, 0], [right, 0]])
    strokes = [*form.strokes, np.array([[form.stem, 0], [form.stem, 10]]), headline]
    size = np.array([width / _PIXELS_PER_UNIT / (right + 1), 0.9])
    glyph = _ink([(stroke + np.array([1, 0.6])) * size for stroke in strokes])
    nib = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (max(1, weight - 1),) * 2)
    return glyph._replace(ink=cv2.convertScaleAbs(cv2.dilate(glyph.ink, nib), alpha=1.4))


def _ink(strokes: list[np.ndarray]) -> Glyph:
    points = np.concatenate(strokes) * _PIXELS_PER_UNIT
    corner = points.min(0) - 5
    width, height = (points.max(0) - corner + 6).astype(int)
    ink = np.zeros((height, width), np.uint8)
    paths = [((stroke * _PIXELS_PER_UNIT - corner) * 2**_SUBPIXEL_BITS).astype(np.int32) for stroke in strokes]
    cv2.polylines(ink, paths, False, 255, 1, cv2.LINE_AA, _SUBPIXEL_BITS)
    return Glyph(ink, corner[0], BODY - corner[1])
