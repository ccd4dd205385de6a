"""Measures the analyser in a process that has loaded what a worker loads, and no training code.

Reads a JPEG from standard input. Prints the median CPU time in ms and the resident memory in MB.
"""

import sys
import time
import timeit
from io import BytesIO
from statistics import median

import django
import psutil

from config.celery import app
from rooms.analysis.analyser import ModelRoomAnalyser

RUN_COUNT = 30


def main() -> None:
    jpeg_bytes = sys.stdin.buffer.read()
    django.setup()
    app.autodiscover_tasks(force=True)
    analyser = ModelRoomAnalyser()
    durations = timeit.repeat(
        lambda: analyser.analyse_photo(BytesIO(jpeg_bytes)),
        timer=time.process_time,
        repeat=RUN_COUNT,
        number=1,
    )
    print(median(durations) * 1000, psutil.Process().memory_info().rss / 1e6)


if __name__ == "__main__":
    main()
