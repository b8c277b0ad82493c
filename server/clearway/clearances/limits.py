from datetime import timedelta

REQUEST_LEAD_TIME = timedelta(minutes=15)
REQUEST_TIMEOUT = timedelta(minutes=10)

MAX_POSITION_AGE_S = 30
MAX_POSITION_ERROR_M = 100
MAX_AREA_DISTANCE_M = 100
