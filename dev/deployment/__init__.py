"""Temporary deployments of the production server, for benchmarks and fault tests."""
