from rooms.planning.layout import Region, describe_region, find_densest_side, find_start_region


def build_grid(is_covered):
    return [[float(is_covered(row, column)) for column in range(10)] for row in range(10)]


def test_start_region_is_the_covered_window_nearest_to_the_camera():
    grid = build_grid(lambda row, column: column >= 6)

    assert find_start_region(grid) == Region(x=0.6, y=0.7, width=0.4, height=0.3)


def test_start_region_excludes_clear_floor_in_the_foreground():
    grid = build_grid(lambda row, column: 4 <= row <= 6 and column < 4)

    assert find_start_region(grid) == Region(x=0, y=0.4, width=0.4, height=0.3)


def test_start_region_is_none_when_only_the_top_is_covered():
    assert find_start_region(build_grid(lambda row, column: row < 3)) is None


def test_densest_side_is_the_side_with_the_highest_coverage():
    assert find_densest_side(build_grid(lambda row, column: column >= 7)) == "right"


def test_densest_side_is_none_for_uniform_coverage():
    assert find_densest_side(build_grid(lambda row, column: row >= 5)) is None


def test_region_above_the_foreground_is_described_by_its_side():
    assert describe_region(Region(x=0.6, y=0.3, width=0.4, height=0.3)) == "on the right"
