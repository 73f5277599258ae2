"""How likely each token is after the three before it, in any of our languages. It knows no whole words."""

import math
from collections import Counter, defaultdict
from itertools import islice

import numpy as np

from alphabet import TOKENS, encode
from prose import Prose

_ORDER = 4
_STEPS_PER_NAT = 12
_WORDS_DRAWN = {"hi": 900_000, "mr": 700_000, "ne": 500_000, "sa": 500_000, "en": 150_000, "words": 300_000}
_LEAST_WEIGHT = 2
_OPENNESS = 3  # how much likelihood is kept for sequences that the corpus lacks

Gram = tuple[int, ...]


def letter_odds(prose: Prose) -> dict[str, np.ndarray]:
    """A Witten-Bell back-off model, as three arrays in the order of `grams`, which packs a token into each byte."""
    followers: dict[Gram, dict[int, float]] = defaultdict(dict)
    for gram, weight in _count_grams(prose).items():
        followers[gram[:-1]][gram[-1]] = weight

    chances: dict[Gram, float] = {(): 1 / len(TOKENS)}
    back_offs: dict[Gram, float] = defaultdict(lambda: 1)
    for context in sorted(followers, key=len):
        weights = followers[context]
        total = sum(weights.values()) + _OPENNESS * len(weights)
        kept = {token: weight for token, weight in weights.items() if weight >= _LEAST_WEIGHT}
        back_offs[context] = 1 - sum(kept.values()) / total
        for token, weight in kept.items():
            gram = (*context, token)
            chances[gram] = weight / total + back_offs[context] * chances[gram[1:]]

    grams = sorted(filter(None, chances), key=_packed)
    return {
        "grams": np.array([_packed(gram) for gram in grams], np.uint32).view(np.int32),
        "gram_costs": _as_costs([chances[gram] for gram in grams]),
        "back_off_costs": _as_costs([back_offs[gram] for gram in grams]),
    }


def _count_grams(prose: Prose) -> dict[Gram, float]:
    weights: dict[Gram, float] = defaultdict(float, {(token,): _LEAST_WEIGHT for token in range(1, len(TOKENS))})
    for source, drawn in _WORDS_DRAWN.items():
        for word, count in Counter(islice(prose.words(source), drawn)).items():
            tokens = encode(f" {word} ")
            weight = count**0.75  # so that common words don't crowd out rare ones and names
            for end in range(2, len(tokens) + 1):
                for start in range(max(0, end - _ORDER), end):
                    weights[tuple(tokens[start:end])] += weight
    return weights


def _packed(gram: Gram) -> int:
    return int.from_bytes(bytes(gram))


def _as_costs(chances: list[float]) -> np.ndarray:
    return np.array([min(255, round(-math.log(chance) * _STEPS_PER_NAT)) for chance in chances], np.uint8)
