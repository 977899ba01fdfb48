from tests.accounts.requests import sign_in, sign_up


def test_demo_login_signs_in(dev_client):
    demo = dev_client.get("/dev/demo-account").json()

    assert sign_in(dev_client, demo["email"], demo["password"]).status_code == 200


def test_clock_advances_from_a_fixed_time(dev_client):
    dev_client.post("/dev/clock", json={"fixedTime": 1_800_000_000_000})

    response = dev_client.post("/dev/clock", json={"advanceMs": 1500})

    assert response.json()["time"] == 1_800_000_001_500


def test_fault_fails_the_given_number_of_requests(dev_client):
    dev_client.put("/dev/faults", json=[{"status": 500, "remainingCount": 2}])

    assert [dev_client.get("/health").status_code for _ in range(3)] == [500, 500, 200]


def test_fault_leaves_other_paths_alone(dev_client):
    dev_client.put("/dev/faults", json=[{"pathPrefix": "/auth", "status": 500}])

    assert dev_client.get("/health").status_code == 200


def test_route_still_runs_when_its_response_is_lost(dev_client):
    dev_client.put("/dev/faults", json=[{"isResponseLost": True, "remainingCount": 1}])

    assert [sign_up(dev_client).status_code for _ in range(2)] == [504, 409]


def test_reset_removes_faults(dev_client):
    dev_client.put("/dev/faults", json=[{"status": 500}])

    dev_client.post("/dev/reset")

    assert dev_client.get("/health").status_code == 200
