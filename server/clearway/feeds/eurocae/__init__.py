"""The parts that the EUROCAE standards ED-269 and ED-318 have in common."""
